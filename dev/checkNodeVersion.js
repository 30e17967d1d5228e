// Plain JavaScript, because tsx itself fails on an old Node.
const [major, minor] = process.versions.node.split('.').map(Number);

if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Install Node 20.19 or later (this is ${process.version}), then run \`npm ci\`.`);
  process.exit(1);
}
