export class PickerError extends Error {
  constructor(
    readonly reason: 'notAllowed' | 'noCamera' | 'unreadable',
    detail: string = reason,
  ) {
    super(detail);
  }
}
