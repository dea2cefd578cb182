import { backend, launchApp } from '../phone/launch';
import { acceptanceChecks } from './checks';

acceptanceChecks({ it, expect, backend, open: launchApp });
