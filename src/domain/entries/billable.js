/**
 * The single precedence for billable status. explicitBillable comes from a tag
 * or a spoken phrase and is replaced by the Review toggle. An absent source is
 * null or undefined.
 */
export function resolveBillable({
  explicitBillable,
  triggerBillable,
  project,
  settings,
}) {
  return (
    explicitBillable ??
    triggerBillable ??
    project?.defaultBillable ??
    settings.defaultBillable
  );
}
