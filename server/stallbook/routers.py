"""Every router of the API."""

from stallbook import health

ROUTERS = [
    health.router,
]
