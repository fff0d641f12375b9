// Takes the place of the modules that ssh2 imports for features that the page does not use: its own sockets, agents,
// SFTP, compression and ChaCha20. It has only the members that ssh2 reads while it loads.
async function initialisePoly1305() {
  return { _malloc() {}, cwrap() {} };
}

module.exports = initialisePoly1305;
module.exports.Agent = class {};
module.exports.constants = {};
module.exports.createInflate = () => ({ _handle: {} });
