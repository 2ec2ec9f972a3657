const SUBSCRIPTION_TEXTS = {
  description: "Unlimited trips, no time limit",
  terms: "Renews until you cancel.",
};

/** The texts for each product `kind`. Prices come from Billing. */
export const PRODUCT_TEXTS = Object.freeze({
  pass: {
    title: "Single-trip pass",
    description: "One trip, 24 hours",
    period: "once",
    terms: "Nothing renews.",
  },
  monthly: { ...SUBSCRIPTION_TEXTS, title: "Monthly", period: "per month" },
  yearly: { ...SUBSCRIPTION_TEXTS, title: "Yearly", period: "per year", badge: "Best value" },
});

export const describeCharge = ({ kind, displayPrice }) =>
  `${displayPrice} ${PRODUCT_TEXTS[kind].period}. ${PRODUCT_TEXTS[kind].terms}`;
