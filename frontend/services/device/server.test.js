function addressFrom(variable) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SERVER_URL = variable;
  return require('./server').SERVER_URL;
}

test('the server’s address loses its closing slash', () => {
  expect(addressFrom('https://dom.example/')).toBe('https://dom.example');
});

test.each(['', 'dom.example'])('a build with the address "%s" names the variable to set', (variable) => {
  expect(() => addressFrom(variable)).toThrow(/EXPO_PUBLIC_SERVER_URL/);
});
