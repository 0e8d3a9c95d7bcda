from ochava.core.permissions import Permission
from tests.support.records import create_client, create_property
from tests.support.sales import (
    build_ad,
    build_appraisal,
    build_cost,
    build_deal,
    create_deal,
    create_signboard,
    send_move,
    set_stage,
)
from tests.tenancy.case import Case

SALES = Permission.SALES

CASES = {
    "GET /appraisals": Case(SALES),
    "GET /properties/{property_id}/comparables": Case(SALES, query={"currency": "USD", "q": "a"}),
    "POST /appraisals": Case(SALES, body=build_appraisal("{property_id}", areaM2=60)),
    "GET /appraisals/{appraisal_id}": Case(SALES),
    "PATCH /appraisals/{appraisal_id}": Case(SALES, body={"adjustmentPct": 5}),
    "DELETE /appraisals/{appraisal_id}": Case(SALES),
    "GET /deals": Case(SALES),
    "GET /deals/totals": Case(SALES),
    "POST /deals": Case(
        SALES, body=build_deal("{property_id}", "{client_id}", agentId="{agent_id}")
    ),
    "GET /deals/{deal_id}": Case(SALES),
    "PATCH /deals/{deal_id}": Case(SALES, body={"agentId": "{agent_id}"}),
    "POST /deals/{deal_id}/stage": Case(SALES, body={"stage": "contract"}),
    "GET /deals/{deal_id}/history": Case(SALES),
    "DELETE /deals/{deal_id}": Case(SALES),
    "GET /signboards": Case(SALES),
    "GET /signboards/counts": Case(SALES),
    "POST /signboards": Case(SALES, body={"code": "S-02"}),
    "GET /signboards/{signboard_id}": Case(SALES),
    "PATCH /signboards/{signboard_id}": Case(SALES, body={"status": "lost"}),
    "DELETE /signboards/{signboard_id}": Case(SALES),
    "GET /signboards/{signboard_id}/moves": Case(SALES),
    "POST /signboards/{signboard_id}/moves": Case(SALES, body={"propertyId": "{property_id}"}),
    "GET /ads": Case(SALES),
    "GET /ads/totals": Case(SALES),
    "POST /ads": Case(SALES, body=build_ad("{property_id}")),
    "GET /ads/{ad_id}": Case(SALES),
    "PATCH /ads/{ad_id}": Case(SALES, body={"cost": 1}),
    "POST /ads/{ad_id}/stop": Case(SALES, body={}),
    "DELETE /ads/{ad_id}": Case(SALES),
    "GET /costs": Case(),
    "GET /costs/totals": Case(),
    "POST /costs": Case(body=build_cost("{property_id}")),
    "GET /costs/{cost_id}": Case(),
    "PATCH /costs/{cost_id}": Case(body={"amount": 1}),
    "DELETE /costs/{cost_id}": Case(),
}


def create_records(api, marker):
    record = create_property(api, address=marker, coveredM2=60)
    deal = create_deal(api, record, create_client(api, name=marker))
    set_stage(api, deal, "reserved", depositExpiresOn="2025-03-11")
    signboard = create_signboard(api, marker)
    send_move(api, signboard, record)
    return {
        "appraisal_id": api.create("/appraisals", build_appraisal(record["id"]))["id"],
        "deal_id": deal["id"],
        "signboard_id": signboard["id"],
        "ad_id": api.create("/ads", build_ad(record["id"], medium=marker))["id"],
        "cost_id": api.create("/costs", build_cost(record["id"], concept=marker))["id"],
    }
