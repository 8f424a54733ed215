module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  // Jest cannot run import(), which loads the chart.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
