import { fromRequest } from '../validation/params';

/** The address at which the caller reaches this server, for links that we hand out. */
export const PublicUrl = () =>
  fromRequest(
    (request) =>
      request.app.locals.publicUrl ?? `${request.protocol}://${request.host}`,
  );
