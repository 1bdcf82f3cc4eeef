import { getErrorCode } from '../domain/errors/AppError';

/** The only caller of `diagnostics.report`, so that the opt-out and the fields hold everywhere. */
export function reportEvent({ services, state }, name, errorCode = null) {
  if (!state.settings.getState().diagnosticsEnabled) return;
  const { version: appVersion, platform } = services.appInfo;
  services.diagnostics
    .report({ name, errorCode, appVersion, platform })
    .catch((error) => services.logger.warn('diagnostics_failed', error));
}

/** Logs `error` on the device and reports only its code: a message can contain user data. */
export function reportError(context, name, error) {
  context.services.logger.warn(name, error);
  reportEvent(context, name, getErrorCode(error));
}
