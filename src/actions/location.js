import { AppError } from '../domain/errors/AppError';

async function updatePosition({ services, state }) {
  const position = await services.location.getPosition();
  state.session.setState({ position });
  return position;
}

/** Asks for the location permission if necessary, and returns the position. */
export async function requestPosition(context) {
  if (!(await context.services.location.requestPermission())) {
    throw new AppError('location_denied', 'Foreground location permission was denied');
  }
  return updatePosition(context);
}

/** Updates the position without any prompt. Never rejects: a stale position is cleared instead. */
export async function refreshPosition(context) {
  const { services, state } = context;
  try {
    if (await services.location.hasPermission()) {
      await updatePosition(context);
      return;
    }
  } catch (error) {
    services.logger.warn('position_refresh_failed', error);
  }
  state.session.setState({ position: null });
}
