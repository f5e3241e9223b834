import express from 'express';

export function createAdminSiteRouter() {
  return express.Router();
}
