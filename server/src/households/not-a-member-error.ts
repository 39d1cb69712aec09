import { ApiError } from '@snackbox/core/api/errors';

/** Also thrown for a household that does not exist, so that no response reveals which do. */
export class NotAMemberError extends ApiError {
  constructor() {
    super('not-a-member', 'The caller is not a member of the household');
  }
}
