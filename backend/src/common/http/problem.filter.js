import { Catch } from '@nestjs/common';
import { toProblem } from './to-problem';

@Catch()
export class ProblemFilter {
  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    const problem = toProblem(error);
    if (response.headersSent) return response.destroy();
    if (problem.status === 503) response.set('Retry-After', '2');
    response
      .status(problem.status)
      .type('application/problem+json')
      .json(problem);
  }
}
