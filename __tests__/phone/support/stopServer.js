module.exports = async () => globalThis.standIn.disconnect();
