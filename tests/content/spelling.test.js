import { spawnSync } from 'node:child_process';
import { readContent } from '../../scripts/content/readContent.js';
import { settle, SETTLED } from '../conjugation/sources.js';

const hunspell = (input) =>
  spawnSync('hunspell', ['-d', 'it_IT', '-i', 'utf-8', '-l'], {
    input,
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });

// CI installs Hunspell; elsewhere it may be absent.
(process.env.CI || hunspell('ciao').status === 0 ? test : test.skip)(
  'Hunspell knows every Italian word, or its complaint is listed',
  () => {
    const { verbs, phrases, words } = readContent();
    const texts = [
      ...verbs.map(({ infinitive }) => infinitive),
      ...[...phrases, ...words].map(({ italian }) => italian),
    ];
    const { stdout, status } = hunspell(texts.join('\n'));

    expect(status).toBe(0);
    const unknown = stdout.split('\n').filter(Boolean);
    expect(
      settle(
        'hunspell',
        unknown.map((word) => `spelling ${word.toLowerCase()}`),
      ),
    ).toEqual(SETTLED);
  },
);
