class SuccessfulRequest {
  status = 200;
  responseText = '';
  open() {}
  getAllResponseHeaders = () => '';
  send = () => this.onload();
}

// Android pauses JavaScript timers while the activity is in the background, where sync still runs.
test("React Native's fetch resolves while timers are paused", async () => {
  jest.useFakeTimers();
  global.XMLHttpRequest = SuccessfulRequest;
  const onResponse = jest.fn();

  void jest.requireActual('whatwg-fetch').fetch('/sync').then(onResponse);
  await Promise.resolve();

  expect(onResponse).toHaveBeenCalled();
});
