"""Every router of the API."""

from stallbook import health
from stallbook.auth import routes as auth_routes
from stallbook.businesses import routes as business_routes
from stallbook.buyers import routes as buyer_routes
from stallbook.imports import routes as import_routes
from stallbook.live import routes as live_routes
from stallbook.records import routes as record_routes
from stallbook.reports import routes as report_routes
from stallbook.reviews import routes as review_routes
from stallbook.sync import routes as sync_routes
from stallbook.truckloads import routes as truckload_routes

ROUTERS = [
    health.router,
    auth_routes.router,
    business_routes.router,
    live_routes.router,
    buyer_routes.router,
    record_routes.router,
    truckload_routes.router,
    review_routes.router,
    sync_routes.router,
    report_routes.router,
    import_routes.router,
]
