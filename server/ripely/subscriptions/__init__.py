"""Plans, entitlements and the monthly allowance."""
