import { createDecipheriv } from 'node:crypto';

import fc from 'fast-check';

import { encryptPassword } from './password';

it('encrypts the factory password to the known ciphertext', () => {
  expect(encryptPassword('123456789')).toBe('bbad7537f4c8b6ea31eea0b3d760e257');
});

it('adds no block to a password of exactly 16 bytes', () => {
  expect(encryptPassword('a'.repeat(16))).toHaveLength(32);
});

it('decrypts to the UTF-8 password for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (password) => {
      const decipher = createDecipheriv('aes-128-cbc', '!'.repeat(16), Buffer.alloc(16));
      const text = decipher.setAutoPadding(false).update(encryptPassword(password), 'hex', 'utf8');
      expect(text.replace(/\0+$/, '')).toBe(password);
    }),
  );
});
