export const stock = {
  refusals: {
    not_enough_stock:
      'That warehouse does not hold this much. Lower the quantity, or choose another warehouse.',
    warehouse_unavailable: 'That warehouse is no longer in use. Choose another.',
    product_unavailable: 'This product is archived, or does not exist.',
    movement_differs:
      'Your earlier try was saved after all, with other values. Check the product’s history.',
  },
};
