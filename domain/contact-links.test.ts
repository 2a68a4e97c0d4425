import { instagramLink, whatsappLink } from './contact-links';
import { phoneSchema } from './input/schemas';

test('a WhatsApp number typed with spaces and a leading 0 opens the right chat', () => {
  expect(whatsappLink(phoneSchema.parse('0532 000 00 00'))).toBe('https://wa.me/905320000000');
});

test('a handle cannot change where the link leads', () => {
  expect(instagramLink('a/../b?c')).toBe('https://www.instagram.com/a%2F..%2Fb%3Fc');
});
