/** The globals that React Native and browsers both provide. `crypto` has only getRandomValues. */
const PHONE_GLOBALS = Object.fromEntries(
  [
    "AbortController",
    "WebSocket",
    "cancelAnimationFrame",
    "clearInterval",
    "clearTimeout",
    "crypto",
    "performance",
    "queueMicrotask",
    "requestAnimationFrame",
    "setInterval",
    "setTimeout",
  ].map((name) => [name, "readonly"]),
);

const PROPERTIES_MISSING_ON_HERMES = [
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property })),
  { object: "crypto", property: "randomUUID" },
  { object: "crypto", property: "subtle" },
  { object: "Array", property: "fromAsync" },
  { object: "Error", property: "isError" },
  { object: "Map", property: "groupBy" },
  { object: "Math", property: "sumPrecise" },
  { object: "Object", property: "groupBy" },
  { object: "Promise", property: "withResolvers" },
  ...[
    "difference",
    "formatRange",
    "formatToParts",
    "isDisjointFrom",
    "isSubsetOf",
    "isSupersetOf",
    "isWellFormed",
    "symmetricDifference",
    "toSorted",
    "toWellFormed",
  ].map((property) => ({ property })),
].map((entry) => ({ ...entry, message: "Hermes does not implement it on every platform." }));

const WEB_ONLY_STYLES = [
  "Webkit.+",
  "animation[A-Z].+",
  "transition[A-Z].+",
  "grid[A-Z].+",
  "backdropFilter",
  "caretColor",
  "clipPath",
  "overflow[XY]",
  "overflowWrap",
  "overscrollBehavior",
  "scrollbarWidth",
  "textOverflow",
  "touchAction",
  "whiteSpace",
  "willChange",
  "wordBreak",
].join("|");
const OUTSIDE_WEB_BRANCH = ':not(Property[key.name="web"] *)';

const SYNTAX_MISSING_ON_PHONES = [
  {
    selector: `Property[key.name=/^(${WEB_ONLY_STYLES})$/]${OUTSIDE_WEB_BRANCH}`,
    message: "Phones ignore this style. Put it in Platform.select({ web }).",
  },
  {
    selector: `Property[key.name=/^(position|display|overflow)$/][value.value=/^(fixed|sticky|grid|block|inline.*|auto)$/]${OUTSIDE_WEB_BRANCH}`,
    message: "Phones do not support this style value.",
  },
  {
    selector: `Property > Literal[value=/^-?[\\d.]+(px|r?em|[ds]?v[hw])$|^calc\\(/]${OUTSIDE_WEB_BRANCH}`,
    message: "Phones accept only numbers and percentages.",
  },
  {
    selector: "JSXOpeningElement > JSXIdentifier.name[name=/^[a-z]/]",
    message: "Phones cannot render DOM elements.",
  },
  { selector: "Literal[regex.flags=/v/]", message: "Hermes does not implement the v flag." },
  {
    selector: "MetaProperty[meta.name='import']",
    message: "Hermes does not implement import.meta.",
  },
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(entries|keys|values|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
    message: "Hermes does not implement iterator helpers. Spread the iterator first.",
  },
];

/** Restricts code that phones run to what React Native and Hermes implement. */
export default {
  languageOptions: { globals: PHONE_GLOBALS },
  rules: {
    "no-restricted-globals": [
      "error",
      "Atomics",
      "FinalizationRegistry",
      "Iterator",
      "SharedArrayBuffer",
    ],
    "no-restricted-properties": ["error", ...PROPERTIES_MISSING_ON_HERMES],
    "no-restricted-syntax": ["error", ...SYNTAX_MISSING_ON_PHONES],
  },
};
