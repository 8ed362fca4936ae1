const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';

const pickCharacter = characters => characters[Math.floor(Math.random() * characters.length)];

/**
 * Return a version 4 UUID for record ids and idempotency keys. Hermes has no `crypto`, so the
 * value comes from Math.random and must not be used as a secret.
 */
export function createRandomId() {
  return UUID_TEMPLATE.replace(/[xy]/g, placeholder =>
    pickCharacter(placeholder === 'x' ? '0123456789abcdef' : '89ab'),
  );
}
