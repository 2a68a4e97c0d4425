import escapeRegExp from 'lodash/escapeRegExp';

export const inTurn =
  (...steps) =>
  async (phone) => {
    for (const step of steps) await step(phone);
  };

/** Presses each in turn: the first button whose name starts with a key's text, or matches a pattern. */
export const press = (...names) => inTurn(...names.map((name) => pressWith(name)));

export const pressWith = (name, values?) => (phone) => {
  const pattern =
    name instanceof RegExp ? name : new RegExp(`^${escapeRegExp(phone.t(name, values))}($|[,:])`);
  return phone.button(pattern).first().click();
};

export const openTab = (key) => (phone) => phone.tab(phone.t(key)).click();

export const type = (key, text) => (phone) => phone.field(phone.t(key)).fill(text);

export const goOffline = (phone) => phone.goOffline();
