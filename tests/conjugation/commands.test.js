import { spawnSync } from 'node:child_process';

const run = (script, args, input) =>
  spawnSync(process.execPath, [`scripts/${script}.js`, ...args], {
    input,
    encoding: 'utf8',
    maxBuffer: 1e8,
  });

test('conjugate prints each cell that has a form', () => {
  const rows = run('conjugate', ['Andare', 'piovere']).stdout.split('\n');
  expect(rows[0]).toBe('andare\tpresente\t0\tvado|vo');
  expect(rows).toContain('andare\tpassato_prossimo\t3\tsiamo andati|siamo andate');
  expect(rows).toContain('andare\tgerundio\t\tandando');
  expect(rows.filter((row) => row.startsWith('piovere\tpresente'))).toEqual([
    'piovere\tpresente\t2\tpiove',
  ]);
});

test('conjugate prints every verb when given none', () => {
  const rows = run('conjugate', []).stdout.trim().split('\n');
  expect(new Set(rows.map((row) => row.split('\t')[0])).size).toBe(965);
});

test('conjugate never guesses at an unknown verb', () => {
  expect(run('conjugate', ['fare', 'blorpare'])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Unknown verb "blorpare"'),
  });
});

test('check-answers prints a result for each row, also from a Windows file', () => {
  const input =
    '\ufeffinfinitive\ttense\tperson\ttyped\r\nessere\tpresente\t2\tè\r\n\r\nessere\tpresente\t2\te\r\nfare\tgerundio\t\t"fando\r\nfare\tpresente\t0\t\r\n';
  expect(run('checkAnswers', [], input).stdout).toBe('exact\naccentless\nwrong\nwrong\n');
});

test.each([
  ['essere,presente,2,è', 'separated by tabs'],
  ['essere\tpresente\t6\tè', 'must be 0 to 5'],
  ['essere\tpresent\t2\tè', 'Unknown tense'],
])('check-answers names the line and the fault of %j', (row, cause) => {
  const { status, stderr } = run('checkAnswers', [], `fare\tpresente\t0\tfaccio\n${row}\n`);
  expect([status, stderr]).toEqual([1, expect.stringMatching(new RegExp(`^Line 2: .*${cause}`))]);
});
