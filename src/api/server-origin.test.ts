import { expect, it } from 'vitest';
import { secureOrigin } from './server-origin';

it.each([
  ['https://firma.example.com', 'https://firma.example.com'],
  [' HTTPS://Firma.Example.com:8443/ ', 'https://firma.example.com:8443'],
  ['http://localhost:4151/', 'http://localhost:4151'],
  ['http://127.0.0.1:4151', 'http://127.0.0.1:4151'],
  ['http://[::1]:4151', 'http://[::1]:4151'],
])('accepts %j', (address, origin) => {
  expect(secureOrigin(address)).toBe(origin);
});

it.each([
  undefined,
  'firma.example.com',
  'http://firma.example.com',
  'http://192.168.1.20:4151',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'http://localhost@example.com',
])('refuses %j', address => {
  expect(() => secureOrigin(address)).toThrow(/no secure/);
});
