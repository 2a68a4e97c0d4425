import { anyOf } from './quantities';

export type UnitKind = keyof typeof NAMES;

/** As `plainLetters` leaves them. English plurals are found by their ending. */
const NAMES = {
  gram: 'g, gr, gram, gramme',
  kilo: 'kg, kilo, kilogram',
  millilitre: 'ml, cc, millilitre, milliliter, mililitre',
  litre: 'l, lt, litre, liter',
  teaspoon: 'tsp, teaspoon',
  tablespoon: 'tbsp, tbs, tablespoon',
  cup: 'cup',
  turkishTeaspoon: 'cay kasigi, ck',
  measure:
    'oz, fl oz, ounce, lb, pound, pint, quart, cl, dl, glass, mug, spoon, spoonful, dessertspoon, ' +
    'su bardagi, cay bardagi, bardak, kahve fincani, fincan, kupa, kase, kepce, ölcek, olcek, ölcu, ' +
    'yemek kasigi, corba kasigi, tatli kasigi, kahve kasigi, kasik, sb, yk, tk',
  pinch: 'pinch, dash, drop, splash, tutam, cimdik, fiske, damla',
  piece:
    'clove, slice, sprig, bunch, handful, piece, stick, stalk, head, sheet, knob, scoop, dozen, ' +
    'adet, tane, dis, dilim, dal, demet, bag, avuc, parca, yaprak, bas, sap, kibrit kutusu',
  pack: 'can, tin, jar, pack, packet, package, sachet, bag, box, bottle, carton, tub, pot, block, kutu, paket, kavanoz, sise, poset, konserve',
};

const KINDS = new Map(
  Object.entries(NAMES).flatMap(([kind, names]) =>
    names.split(', ').map((name) => [name, kind as UnitKind] as const),
  ),
);

const FULLNESS =
  '(?:heaped|heaping|level|rounded|scant|generous|good|small|medium|large|big|thin|thick|tepeleme|silme|dolu|kucuk|buyuk|iri|ince|kalin)';
const UNIT = new RegExp(`^( ?(?:${FULLNESS} )?)((${anyOf([...KINDS.keys()])})(?:e?s)?)(?![a-zö'])`);

export interface Unit {
  kind: UnitKind;
  start: number;
  end: number;
}

/** The unit that follows a number which ends at `position`. */
export function unitAt(plain: string, position: number): Unit | undefined {
  const [text = '', lead = '', , name = ''] = UNIT.exec(plain.slice(position)) ?? [];
  const kind = KINDS.get(name);
  return kind && { kind, start: position + lead.length, end: position + text.length };
}
