"""Demo data, created through the server's own services and dated relative to today."""
