// Loaded into the server under test. It relaxes TLS for a loopback address, so the tests give it
// names, and this leads every name to 127.0.0.1 without asking any DNS server.
import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';

const { lookup } = dns;
dns.lookup = (_name, ...rest) => lookup('127.0.0.1', ...rest);
syncBuiltinESMExports();

// Nodemailer asks a resolver of its own.
dns.Resolver.prototype.resolve4 = (...args) => args.at(-1)(null, ['127.0.0.1']);
dns.Resolver.prototype.resolve6 = (...args) => args.at(-1)(null, []);
