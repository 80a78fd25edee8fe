// Metro applies this preset by default; the per-platform Jest presets need it stated.
module.exports = { presets: ["babel-preset-expo"] };
