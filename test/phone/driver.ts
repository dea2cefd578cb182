import { setImmediate } from 'node:timers/promises';
import type { Driver, Words } from '../acceptance/driver';
import { waitFor } from '../support/wait-for';
import type { Device } from './device';

const RealDate = Date;
afterEach(() => {
  globalThis.Date = RealDate;
});

function setClock(now: () => number) {
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given) => new RealDate(...(given.length > 0 ? given : [now()])),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });
}

function inherited(node, prop: string) {
  return node && (node.props[prop] ?? inherited(node.parent, prop));
}

/** Native tabs keep every tab mounted, and the system hides all but the selected one. */
function isInFront(node) {
  const tabs = inherited(node, 'navStateRequest');
  return !tabs || tabs.selectedScreenKey === inherited(node, 'screenKey');
}

export function phoneDriver(screen, device: Device): Driver {
  const { act, fireEvent, within } = require('@testing-library/react-native');
  const gestures = require('react-native-gesture-handler/jest-utils');

  // Looks use queryBy: each getBy that finds nothing prints the whole tree, which starves the app.
  async function until(what: string, look) {
    const found = await waitFor(what, look, 45_000).catch(error => {
      const shown = screen.queryAllByText(/\w/).map(({ props }) => props.children);
      throw new Error(`${error.message}\nOn screen: ${shown.join(' | ')}`);
    });
    // React runs a render's effects in the next turn.
    await setImmediate();
    return found;
  }

  /** An open sheet covers the screen behind it. */
  function reachable() {
    const sheet = screen.queryAllByTestId('modal').at(-1);
    return sheet ? within(sheet) : screen;
  }

  async function press(name: Words, role = 'button') {
    const control = () => {
      const found = reachable().queryAllByRole(role, { name, disabled: false }).filter(isInFront);
      return found.length === 1 && found[0];
    };
    fireEvent.press(await until(`exactly one enabled ${role} named ${name}`, control));
  }

  async function seeIn(scope: () => typeof screen | null, words: Words) {
    await until(`the words ${words}`, () =>
      scope()?.queryAllByText(words, { exact: false }).some(isInFront),
    );
  }

  function viewer() {
    const found = screen.queryAllByTestId('viewer');
    return found.length === 1 ? within(found[0]) : null;
  }

  return {
    press,
    choose: name => press(name, 'radio'),
    async type(label, text) {
      const input = () =>
        reachable()
          .queryAllByLabelText(label)
          .find(({ type, props }) => type === 'TextInput' && props.editable !== false);
      fireEvent.changeText(await until(`a field labelled ${label}`, input), text);
    },
    async pickFiles(opener, ...files) {
      device.nextPick.push(...files);
      await press(opener);
      await until('the picker to open', () => device.nextPick.length === 0);
    },
    async drawAutograph() {
      const pad = await until('the pad', () => screen.queryByLabelText('Autograph pad'));
      fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 358, height: 220 } } });
      const stroke = Array.from({ length: 40 }, (_, step) => ({
        x: 40 + step * 6,
        y: 110 + 50 * Math.cos(step / 2),
      }));
      act(() => gestures.fireGestureHandler(gestures.getByGestureTestId('autograph'), stroke));
    },
    see: words => seeIn(() => screen, words),
    seeInDocument: words => seeIn(viewer, words),
    async seeStep(title, state) {
      const isStep = node =>
        node.props.role === 'listitem' &&
        within(node).queryByText(title) &&
        within(node).queryByLabelText(state);
      await until(`${title} to be ${state}`, () => screen.UNSAFE_root.findAll(isStep).length > 0);
    },
    async button(name) {
      if (!screen.queryByRole('button', { name })) return 'absent';
      return screen.queryByRole('button', { name, disabled: true }) ? 'disabled' : 'enabled';
    },
    async setAirplaneMode(on) {
      if (on) device.radio.abort();
      else device.radio = new AbortController();
      act(() => device.networkListeners.forEach(tell => tell()));
    },
    async stopClock() {
      const stoppedAt = Date.now();
      setClock(() => stoppedAt);
    },
    async skipAhead(milliseconds) {
      const offset = Date.now() + milliseconds - RealDate.now();
      setClock(() => RealDate.now() + offset);
    },
  };
}
