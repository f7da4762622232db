/** Splits a price that includes GST. The two halves are equal, and the parts add up to the paisa. */
export function taxIn(totalPaise, gstPercent) {
  const half = Math.round((totalPaise * gstPercent) / (2 * (100 + gstPercent)));
  return {
    taxablePaise: totalPaise - 2 * half,
    cgstPaise: half,
    sgstPaise: half,
    gstPaise: 2 * half,
  };
}
