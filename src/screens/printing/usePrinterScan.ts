import {useEffect, useState} from 'react';
import {useAppServices} from '../../hooks/useServices';
import {getConnectionErrorCode} from '../../services/printing/PrinterConnectionError';
import type {ConnectionErrorCode, PrinterTarget} from '../../types/printing';

interface ScanState {
  /** In the order found, so that no row moves under the user's finger. */
  targets: PrinterTarget[];
  isScanning: boolean;
  error: ConnectionErrorCode | null;
}

const INITIAL_STATE: ScanState = {targets: [], isScanning: true, error: null};

/** A dual-mode printer has the same address on both Bluetooth transports. */
export function getTargetKey({transport, address}: PrinterTarget): string {
  return `${transport}:${address}`;
}

function addTarget(state: ScanState, target: PrinterTarget): ScanState {
  return state.targets.map(getTargetKey).includes(getTargetKey(target))
    ? state
    : {...state, targets: [...state.targets, target]};
}

/** Scans on mount, and stops on unmount. */
export function usePrinterScan(): ScanState & {restartScan(): void} {
  const {printer} = useAppServices().dependencies;
  const [state, setState] = useState(INITIAL_STATE);
  const [scanCount, setScanCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function finishScan(error: ScanState['error']): void {
      if (!controller.signal.aborted) {
        setState(current => ({...current, isScanning: false, error}));
      }
    }
    printer
      .discover(
        target => setState(current => addTarget(current, target)),
        controller.signal,
      )
      .then(
        () => finishScan(null),
        error => finishScan(getConnectionErrorCode(error)),
      );
    return () => controller.abort();
  }, [printer, scanCount]);

  return {
    ...state,
    restartScan() {
      setState(INITIAL_STATE);
      setScanCount(count => count + 1);
    },
  };
}
