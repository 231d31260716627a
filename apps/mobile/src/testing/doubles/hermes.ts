// What Node has and a phone lacks, so that a library that counts on it fails here too.
Reflect.deleteProperty(Array.prototype, "toSorted");
Reflect.deleteProperty(Object, "groupBy");
Reflect.deleteProperty(Map, "groupBy");
Reflect.deleteProperty(Intl, "PluralRules");
Reflect.deleteProperty(Intl, "ListFormat");
Reflect.deleteProperty(Intl, "RelativeTimeFormat");
Reflect.deleteProperty(globalThis, "crypto");
