/** Market · $97,412: the truthy `details`, on one line. */
export const joinDetails = details => details.filter(Boolean).join(' · ');
