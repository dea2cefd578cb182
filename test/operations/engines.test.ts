import semver from 'semver';
import { expect, it } from 'vitest';
import { packages } from '../../package-lock.json';
import { engines } from '../../package.json';

it.each(engines.node.split(' || '))('installs on Node %s without an engine warning', range => {
  const oldest = semver.minVersion(range);
  const demands = Object.entries(packages).filter(([, locked]) => locked.engines?.node);
  expect(demands).not.toEqual([]);
  const unmet = demands.filter(([, locked]) => !semver.satisfies(oldest, locked.engines.node));
  expect(unmet.map(([name, locked]) => `${name} needs ${locked.engines.node}`)).toEqual([]);
});
