import type { MemberActor, StaffActor } from '../services/actors';

declare global {
  namespace Express {
    interface Locals {
      requestId: string;
      actor?: MemberActor | StaffActor;
      errorCode?: string;
    }
  }
}
