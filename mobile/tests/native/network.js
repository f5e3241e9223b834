import { request as sendHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { addDeviceListener, device } from './device.js';

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  async text() {
    return this.bodyBytes.toString();
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, { method, headers: headerEntries }, body) {
    const headers = Object.fromEntries(headerEntries);
    const request = { method, path: new URL(url).pathname, headers };
    const fault = device.isConnected ? device.getNetworkFault(request) : 'unreachable';
    if (fault === 'unreachable') throw new Error('the network is unreachable');

    device.requests.push(request);
    this.response.message = await new Promise((resolve, reject) => {
      this.cancel = () => reject(new Error('the request was cancelled'));
      if (fault === 'stalled') return;
      const options = {
        method,
        headers: { ...headers, 'Content-Length': body?.length ?? 0 },
        agent: false,
      };
      sendHttpRequest(url, options, resolve).on('error', reject).end(body);
    });
    this.response.bodyBytes = await buffer(this.response.message);
    if (fault === 'lostResponse' || !device.isConnected) throw new Error('the connection was lost');
  }

  cancel() {}
}

globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };
globalThis.FormData = ReactNativeFormData;
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);

function getNetworkState() {
  const { isConnected } = device;
  return { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: isConnected };
}

NativeModules.RNCNetInfo.getCurrentState = async () => getNetworkState();
addDeviceListener('connectivity', () =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState()),
);
