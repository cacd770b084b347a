/** Returns the question whose answer, sent as `field`, resolves a preview's `error`, or null. */
export function getFileQuestion({ code, problem }) {
  if (code === 'weight_unit_required') {
    return {
      field: 'weightUnit',
      title: 'Kilograms or pounds?',
      message: "This file doesn't say. Choose the unit that the other app showed.",
      options: [
        { value: 'kg', label: 'Kilograms' },
        { value: 'lb', label: 'Pounds' },
      ],
    };
  }
  if (code === 'ambiguous_date_order') {
    return {
      field: 'dateOrder',
      title: 'Day or month first?',
      message: `The date “${problem.value}” on line ${problem.line} can be read both ways.`,
      options: [
        { value: 'day_first', label: 'Day first', description: '02/03 is 2 March' },
        { value: 'month_first', label: 'Month first', description: '02/03 is February 3' },
      ],
    };
  }
  return null;
}
