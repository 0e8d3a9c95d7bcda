"""Every router of the API. Importing this module also registers every model."""

import ochava.accounts.auth_router
import ochava.accounts.router
import ochava.administration.account_router
import ochava.administration.agency_router
import ochava.administration.staff_router
import ochava.advertising.router
import ochava.agenda.router
import ochava.appraisals.router
import ochava.calls.router
import ochava.clients.router
import ochava.costs.router
import ochava.deals.router
import ochava.events
import ochava.expenses.router
import ochava.exports.router
import ochava.geocoding.router
import ochava.imports.router
import ochava.interests.router
import ochava.mail.router
import ochava.matching.router
import ochava.news.router
import ochava.owner_reports.router
import ochava.properties.photo_router
import ochava.properties.router
import ochava.rentals.charges.router
import ochava.rentals.indexes.router
import ochava.rentals.leases.router
import ochava.rentals.payments.router
import ochava.rentals.settlements.models
import ochava.rentals.settlements.router
import ochava.reports.router
import ochava.search.router
import ochava.sharing.router
import ochava.sheets.router
import ochava.signboards.router
import ochava.timeline.router
import ochava.today.router
import ochava.website.feed_router
import ochava.website.pages.router
import ochava.website.router

ROUTERS = (
    ochava.accounts.auth_router.router,
    ochava.accounts.router.router,
    ochava.agenda.router.router,
    ochava.calls.router.router,
    ochava.administration.account_router.router,
    ochava.administration.agency_router.logo_router,
    ochava.administration.agency_router.router,
    ochava.administration.staff_router.router,
    ochava.advertising.router.router,
    ochava.appraisals.router.router,
    ochava.clients.router.router,
    ochava.costs.router.router,
    ochava.deals.router.router,
    ochava.events.router,
    ochava.expenses.router.router,
    ochava.geocoding.router.router,
    ochava.exports.router.router,
    ochava.imports.router.router,
    ochava.imports.router.upload_router,
    ochava.interests.router.router,
    ochava.mail.router.router,
    ochava.matching.router.router,
    ochava.news.router.router,
    ochava.owner_reports.router.router,
    ochava.properties.photo_router.router,
    ochava.properties.photo_router.upload_router,
    ochava.properties.router.router,
    ochava.rentals.charges.router.router,
    ochava.rentals.indexes.router.router,
    ochava.rentals.leases.router.router,
    ochava.rentals.payments.router.router,
    ochava.rentals.settlements.router.router,
    ochava.sheets.router.router,
    ochava.reports.router.catalog_router,
    ochava.reports.router.router,
    ochava.signboards.router.router,
    ochava.search.router.router,
    ochava.timeline.router.router,
    ochava.today.router.router,
    ochava.sharing.router.router,
    ochava.website.feed_router.router,
    ochava.website.pages.router.router,
    ochava.website.router.link_router,
    ochava.website.router.router,
)
