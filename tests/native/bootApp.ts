import { randomBytes } from 'node:crypto';
import axios from 'axios';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import type { ScriptedServer } from '../support/scriptedServer';

// Without a DSN the app must not call Sentry at all.
jest.mock('@sentry/react-native', () => ({}));
// Jest resolves only .ios.js files, so the picker's Android view is unavailable.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: () => null }),
}));

/** Completes tests/support/jestSetup.js, which removes the Intl constructors. */
function removeApisMissingOnPhones() {
  delete global.crypto;
  delete global.structuredClone;
  delete global.TextDecoder;
  // React Native's polyfill has no AbortSignal.timeout, any or reason.
  const polyfill = require('abort-controller/dist/abort-controller');
  global.AbortController = polyfill.AbortController;
  global.AbortSignal = polyfill.AbortSignal;
}

function connectServer(server: ScriptedServer) {
  axios.defaults.adapter = async config => {
    const body = config.data ? JSON.parse(config.data) : config.params;
    const response = await server.handleRequest(
      config.method,
      config.url,
      body,
    );
    return {
      status: response.status,
      headers: {},
      config,
      data: response.body,
    };
  };

  const sockets = [];
  global.WebSocket = class {
    constructor(readonly url: string) {
      sockets.push(this);
    }
    send() {}
    close() {}
  };
  return sockets;
}

/** Evaluates index.js as a phone does. A test file can do this once. */
export function bootApp(server: ScriptedServer) {
  removeApisMissingOnPhones();
  const sockets = connectServer(server);
  AppState.currentState = 'active';
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  };
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://localhost:8081/index.bundle',
  });
  // Without this hook the polyfill assumes a remote debugger and skips the module.
  global.nativeCallSyncHook = () => {};
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  return { appName, Root: getRootComponent(), sockets };
}
