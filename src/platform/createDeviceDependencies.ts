import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {AppDependencies} from '../types/dependencies';
import {ChunkedStorage} from './ChunkedStorage';
import {createDeviceNetwork} from './createDeviceNetwork';
import {deviceFiles} from './deviceFiles';
import {nativeDevice} from './nativeDevice';
import {createDevicePrinter} from './printing/createDevicePrinter';

const DATABASE_NAME = 'stallbook';

export function createDeviceDependencies(apiBaseUrl: string): AppDependencies {
  return {
    apiBaseUrl,
    storage: new ChunkedStorage(createAsyncStorage(DATABASE_NAME)),
    network: createDeviceNetwork(),
    device: nativeDevice,
    files: deviceFiles,
    printer: createDevicePrinter(),
  };
}
