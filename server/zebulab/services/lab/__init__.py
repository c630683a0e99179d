"""Use cases for lab staff. The API's lab routers check the role."""
