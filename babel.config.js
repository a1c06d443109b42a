/** Stops a release bundle that would reach no server, or reach it in cleartext. */
function assertReleaseServerUrl(serverUrl) {
  if (!/^https:\/\/[^\s/]+\S*$/.test(serverUrl)) {
    throw new Error(
      'A release build needs MILEPOST_SERVER_URL set to the HTTPS address ' +
        `of the server, such as https://api.example.com. It is "${serverUrl}".`,
    );
  }
}

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  if (api.env('production') && isMetro) {
    assertReleaseServerUrl(process.env.MILEPOST_SERVER_URL ?? '');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['MILEPOST_SERVER_URL'] },
      ],
      // zod uses `export * as name`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
