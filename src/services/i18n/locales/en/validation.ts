export const validation = {
  numberRequired: 'Enter a number.',
  nameRequired: 'Enter a name.',
  notANumber: 'Enter a number such as {{example}}.',
  ambiguous: 'This can be read two ways. Type {{grouped}} or {{decimal}}.',
  between: 'Enter a value from {{min}} to {{max}}.',
  aboveAndAtMost: 'Enter more than {{min}} and at most {{max}}.',
  readAs: 'Read as {{value}}',
};
