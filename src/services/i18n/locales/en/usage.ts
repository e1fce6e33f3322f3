export const usage = {
  totalCost: 'Total cost',
  cost: 'Cost {{cost}}',
  additions_one: '{{total}} addition',
  additions_other: '{{total}} additions',
  unpriced_one: 'Leaves out {{count}} chemical with no price.',
  unpriced_other: 'Leaves out {{count}} chemicals with no price.',
  setPrice: 'Set a price',
  noPrice: 'Price missing',
  noPrices: 'To see costs, tap a chemical and enter its pack size and price.',
  priceRule:
    'Each addition keeps the price it was logged with. Those logged without one use today’s price.',
  loading: 'Older records are still loading, so these totals may grow.',
  empty: {
    title: 'Nothing added in this period',
    message: 'Log what you add to see how much you use and what it costs.',
    logAddition: 'Log an addition',
  },
};
