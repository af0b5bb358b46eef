from django.urls import path

from spreadsheets import views

urlpatterns = [
    path("imports/farmers", views.FarmerImportView.as_view()),
    path("imports/farmers/template", views.FarmerTemplateView.as_view()),
    path("imports/catalog", views.CatalogImportView.as_view()),
    path("imports/catalog/template", views.CatalogTemplateView.as_view()),
    path("exports/records", views.ExportView.as_view()),
]
