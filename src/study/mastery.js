/** Rounds down, so that 100% means every card. Null means not started. */
export const masteredPercent = ({ cards, mastered }) =>
  cards === 0 ? null : Math.floor((mastered * 100) / cards);
