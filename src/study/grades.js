export const RESULT_GRADES = { exact: 5, accentless: 4, wrong: 1 };

export const SELF_GRADES = { Again: 1, Hard: 3, Good: 4, Easy: 5 };

export const isPass = (grade) => grade >= 3;
