module.exports = async function stopFakeApi() {
  globalThis.fakeApiProcess.kill();
};
