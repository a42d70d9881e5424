const ENDINGS = 'nya ku mu lah kah kan an in i s es d ed ing ly est'.split(' ');

/** Each with the letter that it swallows: me + tunggu is menunggu. */
const PREFIXES = Object.entries({
  di: '',
  ber: '',
  ter: '',
  ke: '',
  nge: '',
  ng: 'k',
  me: '',
  mem: 'p',
  men: 't',
  meng: 'k',
  meny: 's',
  pe: '',
  per: '',
  pem: 'p',
  pen: 't',
  peng: 'k',
});

const withoutEnding = (word: string) =>
  ENDINGS.filter((ending) => word.endsWith(ending))
    .map((ending) => ({ ending, stem: word.slice(0, -ending.length) }))
    // A short stem is more often the start of a name: Sandi, Dian.
    .filter(({ ending, stem }) => stem.length >= (/nya|ku|ah|s/.test(ending) ? 3 : 4))
    .flatMap(({ ending, stem }) => (ending === 'ing' ? [stem, `${stem}e`] : [stem]));

const withoutPrefix = (word: string) =>
  PREFIXES.filter(([prefix]) => word.startsWith(prefix))
    .flatMap(([prefix, letter]) => ['', letter].map((first) => first + word.slice(prefix.length)))
    .filter((stem) => stem.length >= 4);

/** What a word may be without its affixes, doubling or stretched letters, the least changed first. */
export function stemsOf(word: string) {
  const bare = word.replace(/'\w*$|(?<=\p{L}{2})2$/u, '');
  const forms = [bare, bare.replace(/(\p{L})\1{2,}|(\p{L})\2$/gu, '$1$2')];
  const once = forms.flatMap(withoutEnding);
  const all = [...forms, ...once, ...once.flatMap(withoutEnding)];
  return [...all, bare.replace(/in$/, 'kan'), ...all.flatMap(withoutPrefix)];
}

const SOUNDS = Object.entries({
  u: /oe/g,
  j: /dj/g,
  c: /tj/g,
  k: /ck|kh|q/g,
  f: /ph|v/g,
  i: /y/g,
  s: /z/g,
  $1: /([dt])h/g,
});

/** The same for spellings that sound alike, such as Djoko and Joko. */
const soundOf = (word: string) =>
  SOUNDS.reduce((text, [sound, letters]) => text.replace(letters, sound), word).replace(
    /(.)\1/g,
    '$1',
  );

/** How many letters were added, dropped, changed or swapped, or more than `most`. */
function slips(a: string, b: string, most: number): number {
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  const [x, y] = [a.slice(same), b.slice(same)];
  if (!x || !y) return x.length + y.length;
  if (most === 0) return 1;
  const rests = [
    [x.slice(1), y],
    [x, y.slice(1)],
    x[0] === y[1] && x[1] === y[0] ? [x.slice(2), y.slice(2)] : [x.slice(1), y.slice(1)],
  ] as const;
  return 1 + Math.min(...rests.map(([p, q]) => slips(p, q, most - 1)));
}

const consonantsOf = (word: string) => word.replace(/(?<=.)[aeiou]/g, '');

function distance(typed: string, word: string) {
  if (soundOf(typed) === soundOf(word)) return 0.25;
  // People text without vowels: tgs, lmbur, pngeluaran.
  const dropped = word.length - typed.length;
  if (dropped > 0 && consonantsOf(typed) === consonantsOf(word)) {
    if (new RegExp(`^${[...typed].join('[aeiou]*')}[aeiou]*$`).test(word))
      return 0.5 + dropped / 100;
  }
  const most = typed.length < 4 ? 0 : typed.length < 8 ? 1 : 2;
  const count = Math.abs(dropped) > most ? Infinity : slips(typed, word, most);
  return count > most ? Infinity : count;
}

/** The words that this one is most likely a misspelling of. Its first sound must be right. */
export function nearest(typed: string, words: Iterable<string>) {
  if (!/^\p{L}{3,20}$/u.test(typed)) return [];
  const initials = [typed[0], soundOf(typed)[0]];
  const scored = [...words]
    .filter((word) => initials.includes(word[0]) || /^(dj|tj|oe)/.test(word))
    .map((word) => ({ word, far: distance(typed, word) }))
    .filter(({ far }) => far < Infinity);
  const least = Math.min(...scored.map(({ far }) => far));
  return scored.filter(({ far }) => far === least).map(({ word }) => word);
}
