/** What the operator is told after a restore. `time` is that of the backup. */
export const restoreNotice = (time: string | null): string =>
  [
    `The data is restored as it was at ${time ? `${time.slice(0, 19).replace('T', ' ')} UTC` : 'the time of the backup'}. Later changes are lost, except work that phones have not yet sent.`,
    'Everyone must sign in again, and owners must resend their open invites.',
    'Ask owners, residents and editors to redo what they did since then, above all:',
    '  - deactivating inspectors, and transferring or closing a business',
    '  - deleting accounts, properties, drafts and files',
    '  - archiving, hiding and privately filing jobs',
    '  - changing a password or an email',
  ].join('\n');
