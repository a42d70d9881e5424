import type { Spot } from '../pdf/layout.ts';
import { median } from '../lists.ts';
import { plainWords } from '../text.ts';
import { isTitle } from './identity.ts';
import { headsItems, label } from './labels.ts';

const SELLER = label(
  '^(?:dari|(?:bill(?:ed)? |invoice )?from|(?:nama )?(?:penjual|pemasok|supplier|vendor)|seller|(?:issued|sold|billed) by|diterbitkan (?:oleh|atas nama)|pay(?:able)? to|remit to)(?= ?[:/(]|$)',
);
const BUYER = label(
  String.raw`^(?:(?:kepada|kpd)\.?,?(?: yth)?|yth|(?:di)?tagih(?:an|kan)? (?:ke|kepada|untuk)|(?:ditujukan|dijual|(?:di)?kirim) (?:ke|kepada)|(?:bill(?:ed)?|sold|ship|deliver|invoiced?|issued) to|(?:(?:nama )?(?:pelanggan|pembeli|klien)|customer(?: name)?|client|buyer|to|untuk|attn|up|tuan|alamat (?:kirim|pengiriman)|(?:sudah|telah) (?:di)?terima dari)(?= ?[:/(]|$))`,
);
const ACCOUNT_HOLDER =
  /\b(?:a[./] ?n\b\.?|an\.|atas nama|account (?:name|holder)|nama (?:rekening|akun)|beneficiary(?: name)?|payable to) ?:? ?/i;
const SIGN_OFF = /^(hormat kami|salam|(best |kind )?regards|sincerely)\b/i;

const LEGAL_FORM =
  /^(pt|cv|ud|tb|pd|fa|toko|koperasi|yayasan|bengkel)\b[. ]+|[ ,]+(pt|cv|tbk|(pte\.? |co\.,? )?ltd|llc|inc|corp|gmbh|sdn\.? bhd)\.?$/gi;
const ADDRESS =
  /^(jl|jln|jalan|ruko|komp\w*|gedung|kawasan|blok|desa|dusun|kel|kec|kab|gg|perum\w*|alamat|address|telp?|phone|hp|wa|npwp)\b|\b(street|road|st|rd|km|rt|no)\b\.? ?\d|\b(street|road|avenue)\b|@|www\./i;
const NO_NAME =
  /^((pt\.? )?bank|bca|bri|bni|mandiri$|original|asli|copy|salinan|lunas|belum|paid|unpaid|draft|page|halaman|hal|tanggal|tgl|date|no|nomor|invoice|jatuh|due|terms?|total|direktur|director|finance|admin|manager|kasir|penerima|di ?tempat|terima kasih|thank)\b/i;

/** "PT. Karya Mandiri, Tbk" and "KARYA MANDIRI" are one company. */
const keyOf = (name: string) =>
  plainWords(
    name
      .replace(/\(persero\)/i, '')
      .trim()
      .replace(LEGAL_FORM, ''),
  );

const hasLegalForm = (name: string) => name.search(LEGAL_FORM) >= 0;

function readName(text = '') {
  const [start = ''] = text
    .replace(/^[(,.: ]+(.*?)[) ]*$/, '$1')
    .split(/ [-–—] |,? (?=(?:jl|jln|jalan|telp|npwp|no\.? rek)\b)| \((?!persero)/i);
  const name = start.replace(/[,;]$|(?<!tbk|ltd|inc|co)\.$/i, '').trim();
  const isOther = [ADDRESS, NO_NAME, BUYER, SELLER, SIGN_OFF, /:|\d{4}|\d[-/.]\d/].some((pattern) =>
    pattern.test(name),
  );
  return /\p{L}{2}/u.test(name) && name.length <= 100 && !isOther && !isTitle(name)
    ? name
    : undefined;
}

/** The name that a label introduces, and where it stands. A name stands under its label more often than beside it. */
function namedAt(spot: Spot, pattern: RegExp) {
  const match = pattern.exec(spot.text);
  if (!match) return [];
  const inline = spot.text.slice(match.index + match[0].length).replace(/^[,.: ]+/, '');
  const [below, beside] = [spot.below(), spot.after()[0]];
  const isClose = beside && beside.phrase.left - spot.phrase.right < 8 * spot.phrase.size;
  const places = inline ? [spot] : isClose ? [beside, below] : [below, beside];
  return places
    .flatMap((at) => {
      const name = readName(inline || at?.text);
      return name && at ? { name, at } : [];
    })
    .slice(0, 1);
}

/** How much each sign says that a name is the supplier's. No one of them is enough but a label. */
const WEIGHTS = {
  labelled: 9,
  letterhead: 3,
  large: 1,
  legalForm: 2,
  address: 2,
  account: 3,
  signature: 2,
};
const ENOUGH = 4;

type Sign = keyof typeof WEIGHTS;

function signsIn(spots: Spot[], buyers: Spot[]) {
  const [first] = spots;
  const itemsAt = spots.findIndex((spot) => spot.page !== first?.page || headsItems(spot));
  const isBuyers = (spot: Spot | undefined, depth = 3): boolean =>
    !!spot &&
    (buyers.some(({ phrase }) => phrase === spot.phrase) ||
      (depth > 0 && !SELLER.test(spot.text) && isBuyers(spot.above(), depth - 1)));
  const head = spots
    .slice(0, Math.min(60, itemsAt < 0 ? Infinity : itemsAt))
    .filter((spot) => readName(spot.text) && !isBuyers(spot) && !spot.before()?.text.endsWith(':'));
  const usualSize = median(spots.map(({ phrase }) => phrase.size));
  const top = head.filter(({ lineIndex }) => lineIndex < 4);
  const letterhead =
    top.find(({ text }) => hasLegalForm(readName(text) ?? '')) ??
    top.toSorted((a, b) => b.phrase.size - a.phrase.size)[0];

  const signs: [string | undefined, Sign][] = [[letterhead?.text, 'letterhead']];
  for (const spot of head) {
    if (spot.phrase.size > 1.15 * usualSize) signs.push([spot.text, 'large']);
    const under = [spot.below(), spot === letterhead ? spot.below()?.below() : undefined];
    if (under.some((line) => line && ADDRESS.test(line.text))) signs.push([spot.text, 'address']);
  }
  for (const [at, spot] of spots.entries()) {
    for (const { name } of namedAt(spot, SELLER)) signs.push([name, 'labelled']);
    for (const { name } of namedAt(spot, ACCOUNT_HOLDER)) signs.push([name, 'account']);
    if (!SIGN_OFF.test(spot.text)) continue;
    const signed = spots
      .slice(at + 1, at + 12)
      .filter(
        ({ phrase }) =>
          phrase.y > spot.phrase.y &&
          phrase.left < spot.phrase.right &&
          phrase.right > spot.phrase.left,
      );
    for (const { text } of signed.slice(0, 3)) signs.push([text, 'signature']);
  }
  return signs;
}

/** Who sent the invoice, unless that is in doubt, and whom it bills if that is not our company. */
export function partiesIn(spots: Spot[], companyName: string) {
  const buyers = spots.flatMap((spot) => namedAt(spot, BUYER)).slice(0, 20);
  const ourKey = keyOf(companyName);
  const candidates = new Map<string, { name: string; signs: Set<Sign> }>();
  for (const [text, sign] of signsIn(
    spots,
    buyers.map(({ at }) => at),
  )) {
    const name = readName(text);
    if (!name || buyers.some((buyer) => keyOf(buyer.name) === keyOf(name))) continue;
    const candidate = candidates.get(keyOf(name)) ?? { name, signs: new Set() };
    if (hasLegalForm(name) && !candidate.signs.has('legalForm')) {
      candidate.name = name;
      candidate.signs.add('legalForm');
    }
    candidates.set(keyOf(name), { ...candidate, signs: candidate.signs.add(sign) });
  }

  const ranked = [...candidates]
    .map(([key, { name, signs }]) => ({
      name,
      signs,
      isOurs: key === ourKey,
      weight: [...signs].reduce((total, sign) => total + WEIGHTS[sign], 0),
    }))
    .sort((a, b) => b.weight - a.weight);
  const [first] = ranked;
  // With no buyer named, our name at the top may be the address that the invoice was posted to.
  const isOurOwn =
    !!first?.isOurs &&
    (buyers.length > 0 || first.signs.has('account') || first.signs.has('labelled'));
  const [best, next] = ranked.filter(({ isOurs }) => !isOurs);
  const namesUs = spots.some(({ text }) => plainWords(text).includes(ourKey));
  return {
    isOurOwn,
    supplier:
      best && best.weight >= ENOUGH && best.weight > (next?.weight ?? 0) ? best.name : undefined,
    otherBuyer: namesUs ? undefined : buyers.find(({ name }) => hasLegalForm(name))?.name,
  };
}
