import type {Observations} from './Observations';
import type {Random} from './Random';

/** Probabilities per request, storage write or socket message. */
const FAULT_PROBABILITIES = {
  dropped_request: 0.03,
  dropped_response: 0.04,
  duplicated_request: 0.03,
  late_request: 0.03,
  captive_portal: 0.01,
  // Tokens also expire on the server, but a short run may end first.
  expired_token: 0.01,
  dropped_socket: 0.005,
  // High, because a pull by every device after every write would dominate the run time.
  dropped_event: 0.95,
  failed_storage_write: 0.02,
  app_kill: 0.004,
};

/** Decides which faults one device meets. */
export class Faults {
  isEnabled = false;

  constructor(
    readonly random: Random,
    private readonly observations: Observations,
  ) {}

  shouldInject(fault: keyof typeof FAULT_PROBABILITIES): boolean {
    const isInjected =
      this.isEnabled && this.random.nextBoolean(FAULT_PROBABILITIES[fault]);
    if (isInjected) {
      this.observations.countEvent(`fault ${fault}`);
    }
    return isInjected;
  }
}
