/** Appends value to the list under key. Unlike lodash's groupBy, keys may be objects or words such as "constructor". */
export function appendToMap(listsByKey, key, value) {
  const list = listsByKey.get(key);
  if (list) {
    list.push(value);
  } else {
    listsByKey.set(key, [value]);
  }
}
