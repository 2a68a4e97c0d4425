import fc from 'fast-check';

import { amountsIn } from './amounts';
import { plainLetters } from './quantities';
import { scaleIngredient } from './scale';
import { LANGUAGES } from '../../localized';

test.each([
  ['4,5 su bardağı su', 2, '9 su bardağı su'],
  ['1.5 su bardağı un', 3, '4,5 su bardağı un'],
  ['1 su bardağı süt', 0.5, 'Yarım su bardağı süt'],
  ['1,5 su bardağı süt', 0.5, '¾ su bardağı süt'],
  ['1/2 çay bardağı yağ', 0.5, 'Çeyrek çay bardağı yağ'],
  ['Yarım demet maydanoz', 3, '1,5 demet maydanoz'],
  ['YARIM LİMONUN SUYU', 4, '2 LİMONUN SUYU'],
  ['Çeyrek lahana', 2, 'Yarım lahana'],
  ['Bir buçuk su bardağı pirinç', 2, '3 su bardağı pirinç'],
  ['1 buçuk yemek kasigi salca', 2, '3 yemek kasigi salca'],
  ['İki diş sarımsak', 2, '4 diş sarımsak'],
  ['On iki adet çeri domates', 0.5, '6 adet çeri domates'],
  ['Bir tutam tuz', 3, '3 tutam tuz'],
  ['Bir tutam tuz', 0.25, '1 tutam tuz'],
  ['2-3 dal dereotu', 2, '4–6 dal dereotu'],
  ['Bir iki dal nane', 2, '2–4 dal nane'],
  ['2 ila 3 kaşık yoğurt', 2, '4–6 kaşık yoğurt'],
  ['1 tepeleme yemek kaşığı un', 2, '2 tepeleme yemek kaşığı un'],
  ['250gr. kıyma', 2, '500gr. kıyma'],
  ['750 gram ıspanak', 2, '1,5 kg ıspanak'],
  ['1.000 g domates', 0.5, '500 g domates'],
  ['Yarım kilo pırasa', 0.5, '250 g pırasa'],
  ['600 ml su', 2, '1,2 litre su'],
  ['¼ çay kaşığı karabiber', 0.25, '1 tutam karabiber'],
  ['1 su bardağı (200 ml) süt', 2, '2 su bardağı (400 ml) süt'],
  ['1 kutu (400 g) nohut', 2, '2 kutu (400 g) nohut'],
  ['1 paket krema (200 ml)', 2, '2 paket krema (200 ml)'],
  ['400 gramlık 1 kutu domates', 2, '400 gramlık 2 kutu domates'],
  ['2 dilim somon (her biri 150 g)', 2, '4 dilim somon (her biri 150 g)'],
  ['Un: 2 su bardağı', 2, 'Un: 4 su bardağı'],
  ['Zeytinyağı 1 yemek kaşığı', 0.5, 'Zeytinyağı yarım yemek kaşığı'],
  ['Üzeri için 1 yumurta sarısı', 2, 'Üzeri için 2 yumurta sarısı'],
  ['1 kaşık bal veya 2 hurma', 2, '2 kaşık bal veya 4 hurma'],
  ['Birer çay kaşığı tuz, kimyon', 2, '2 çay kaşığı tuz, kimyon (her birinden)'],
  ["2'şer dal nane ve dereotu", 2, '4 dal nane ve dereotu (her birinden)'],
  ['1 su bardağı yarım yağlı süt', 2, '2 su bardağı yarım yağlı süt'],
  ['80 g %70 bitter çikolata', 2, '160 g %70 bitter çikolata'],
  ["1 elma, 4'e bölünmüş", 2, "2 elma, 4'e bölünmüş"],
  ['2 havuç (1 cm kalınlığında)', 2, '4 havuç (1 cm kalınlığında)'],
  ['1 gece ıslatılmış 2 bardak nohut', 2, '1 gece ıslatılmış 4 bardak nohut'],
  ['Orta boy 2 soğan', 2, 'Orta boy 4 soğan'],
  ['Küçük bir soğan', 2, 'Küçük 2 soğan'],
  ['Oda sıcaklığında 3 yumurta', 2, 'Oda sıcaklığında 6 yumurta'],
  ['1 su bardağından 1 parmak eksik yağ', 2, '2 su bardağından 1 parmak eksik yağ'],
  ['4 yumurta', 1 / 3, '1,5 yumurta'],
])('in Turkish, %s × %d is %s', (line, factor, expected) => {
  expect(scaleIngredient(line, factor, 'tr').text).toBe(expected);
});

test.each([
  ['1½ cups oats', 2, '3 cups oats'],
  ['1 1/2 cups milk', 0.5, '¾ cup milk'],
  ['1-1/2 cups flour', 2, '3 cups flour'],
  ['1 ½ teaspoons salt', 0.5, '¾ teaspoon salt'],
  ['1⁄3 cup rice', 2, '⅔ cup rice'],
  ['.5 cup water', 3, '1½ cups water'],
  ['One and a half cups stock', 2, '3 cups stock'],
  ['Half a lemon', 4, '2 lemons'],
  ['Half an onion', 2, '1 onion'],
  ['An onion, diced', 2, '2 onions, diced'],
  ['A pinch of salt', 2, '2 pinches of salt'],
  ['A small bunch of dill', 2, '2 small bunches of dill'],
  ['Half a dozen eggs', 4, '2 dozen eggs'],
  ['Juice of 1 lime', 3, 'Juice of 3 limes'],
  ['1 large egg, beaten', 2, '2 large eggs, beaten'],
  ['1 egg lightly beaten', 2, '2 eggs lightly beaten'],
  ['1 finely chopped onion', 2, '2 finely chopped onions'],
  ['1 onion finely chopped', 2, '2 onions finely chopped'],
  ['2 bay leaves', 0.5, '1 bay leaf'],
  ['4 strawberries', 0.25, '1 strawberry'],
  ['1 tomato', 2, '2 tomatoes'],
  ['1 red chilli', 2, '2 red chillies'],
  ['2 radishes', 0.5, '1 radish'],
  ['1 whole sea bass', 2, '2 whole sea bass'],
  ['1 clove garlic', 3, '3 cloves garlic'],
  ['2 to 3 sprigs thyme', 2, '4–6 sprigs thyme'],
  ['1–2 limes', 0.5, '½–1 lime'],
  ['2 tsp honey', 3, '2 tbsp honey'],
  ['2 tsp honey', 2, '4 tsp honey'],
  ['1 tbsp oil', 1 / 3, '1 tsp oil'],
  ['¼ cup tahini', 0.5, '2 tbsp tahini'],
  ['¼ tsp pepper', 0.5, '⅛ tsp pepper'],
  ['¼ tsp pepper', 0.25, '1 pinch pepper'],
  ['200g feta', 1 / 3, '67g feta'],
  ['1,000 g potatoes', 1.5, '1.5 kg potatoes'],
  ['1.8 litres hot water', 1 / 6, '300 ml hot water'],
  ['600 ml stock', 2, '1.2 litres stock'],
  ['200g/7oz spinach', 2, '400g/14oz spinach'],
  ['1 cup (240 ml) milk', 2, '2 cups (480 ml) milk'],
  ['1 x 400 g tin tomatoes', 2, '2 x 400 g tins tomatoes'],
  ['2x400g tins tomatoes', 2, '4x400g tins tomatoes'],
  ['1 (14 oz) can chickpeas', 2, '2 (14 oz) cans chickpeas'],
  ['2 14-ounce cans beans', 0.5, '1 14-ounce can beans'],
  ['2 salmon fillets (150 g each)', 2, '4 salmon fillets (150 g each)'],
  ['2 salmon fillets (about 300 g)', 2, '4 salmon fillets (about 600 g)'],
  ['2 eggs + 1 yolk', 2, '4 eggs + 2 yolks'],
  ['1 tsp yeast in 2 tbsp water', 2, '2 tsp yeast in 4 tbsp water'],
  ['1 aubergine, cut into 2 cm cubes', 2, '2 aubergines, cut into 2 cm cubes'],
  ['1 lemon, cut into 4 slices', 2, '2 lemons, cut into 4 slices'],
  ['1 apple, cut in half', 2, '2 apples, cut in half'],
  ['100 g 70% chocolate', 2, '200 g 70% chocolate'],
  ['300 g 00 flour', 2, '600 g 00 flour'],
  ['1 tsp five-spice', 2, '2 tsp five-spice'],
  ['100 g cashews, soaked for 4 hours', 2, '200 g cashews, soaked for 4 hours'],
  ['Eggs: 2', 2, 'Eggs: 4'],
])('in English, %s × %d is %s', (line, factor, expected) => {
  expect(scaleIngredient(line, factor, 'en').text).toBe(expected);
});

test.each([
  ['Tuz, karabiber', 'tr'],
  ['Birkaç dal maydanoz', 'tr'],
  ['Bir kaç dal maydanoz', 'tr'],
  ['Bir miktar su', 'tr'],
  ['Aldığı kadar un', 'tr'],
  ['Yarım yağlı süt', 'tr'],
  ['Ön pişirilmiş bulgur', 'tr'],
  ['1,500 kg un', 'tr'],
  ['Salt to taste', 'en'],
  ['A few mint leaves', 'en'],
  ['A little oil, for a 9-inch tin', 'en'],
  ['Half-and-half', 'en'],
  ['2% milk', 'en'],
  ['1/0 cup', 'en'],
] as const)('%s stays as written', (line, language) => {
  expect(scaleIngredient(line, 3, language).parts).toEqual([{ text: line, isAmount: false }]);
});

test('marks the amount with its unit, and knows a heading', () => {
  expect(scaleIngredient('240 g cooked chickpeas', 1, 'en').parts).toEqual([
    { text: '240 g', isAmount: true },
    { text: ' cooked chickpeas', isAmount: false },
  ]);
  expect(scaleIngredient('Sosu için:', 2, 'tr').isHeading).toBe(true);
});

const servings = fc.integer({ min: 1, max: 24 });
const language = fc.constantFrom(...LANGUAGES);
const seeded = { seed: 4, numRuns: 500 };

test('what is printed reads back close to the true amount', () => {
  const unit = fc.constantFrom('su bardağı', 'oz', 'adet', 'dal');
  const amount = fc.constantFrom(0.25, 0.5, 1, 1.5, 2, 3, 12, 50);
  fc.assert(
    fc.property(amount, unit, servings, servings, language, (amount, unit, from, to, language) => {
      const { text } = scaleIngredient(`${amount} ${unit} x`, to / from, language);
      const [printed] = amountsIn(plainLetters(text), language)[0].values;
      expect(Math.abs(printed / ((amount * to) / from) - 1)).toBeLessThanOrEqual(0.25);
    }),
    seeded,
  );
});

test('any line survives: unchanged as written, and with no broken number when scaled', () => {
  const piece = fc.constantFrom(...'1 0 ½ / - , . ( ) x g cup İ yarım bir a % 🍋'.split(' '), ' ');
  const line = fc.array(piece).map((pieces) => pieces.join('').replace(/ +/g, ' ').trim());
  fc.assert(
    fc.property(line, servings, language, (line, servings, language) => {
      expect(scaleIngredient(line, 1, language).text).toBe(line);
      expect(scaleIngredient(line, servings / 7, language).text).not.toMatch(/NaN|Infinity|undef/);
    }),
    seeded,
  );
});
